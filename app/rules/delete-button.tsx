import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/sheet';

interface DeleteButtonProps {
  label: string;
  /** The name of the rule or zone. */
  name: string;
  message: string;
  onConfirm(): void;
}

/** The last button of an editor. It asks before it deletes. */
export function DeleteButton({ label, name, message, onConfirm }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        tone="dangerOutline"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('ruleEditor.deleteTitle', { name })}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
