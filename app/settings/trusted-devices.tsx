import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextEntryForm } from '@/components/text-entry-form';
import { ErrorMessage } from '@/components/ui/banner';
import { AddButton, IconButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/list-item';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { addTrustedDevice, removeTrustedDevice } from '@/lib/runtime/settings-commands';

function ConnectedDevice({ onAdded }: { onAdded(): void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { errorMessage, trackCommand } = useCommand();
  const [deviceName, setDeviceName] = useState<string | null>(null);

  useEffect(() => {
    void runtime.services.automation?.getConnectedDeviceName().then(setDeviceName);
  }, [runtime]);

  if (!deviceName) {
    return (
      <Text variant="secondary" color="secondaryText">
        {t('automation.notConnected')}
      </Text>
    );
  }
  return (
    <>
      <ListCard>
        <ListItem
          tile="bluetooth"
          title={deviceName}
          subtitle={t('automation.connectedNow')}
          trailing={<Icon name="add-circle" size={24} />}
          onPress={() => trackCommand(addTrustedDevice(runtime, deviceName), onAdded)}
        />
      </ListCard>
      <ErrorMessage message={errorMessage} />
    </>
  );
}

export function TrustedDevices(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const whitelist = useRuntimeState((state) => state.settings.whitelist);
  const { errorMessage, trackCommand } = useCommand();
  const [isAdding, setIsAdding] = useState(false);
  const closeSheet = (): void => setIsAdding(false);

  return (
    <>
      <ListCard>
        {whitelist.length === 0 && (
          <Text variant="secondary" color="secondaryText" style={styles.hint}>
            {t('automation.devicesEmpty')}
          </Text>
        )}
        {whitelist.map((name) => (
          <Row key={name} style={styles.row}>
            <Icon name="bluetooth" size={22} />
            <Text variant="strong" style={layoutStyles.fill}>
              {name}
            </Text>
            <IconButton
              icon="close-circle"
              color="secondaryText"
              label={t('automation.removeDevice', { name })}
              style={styles.removeButton}
              onPress={() => trackCommand(removeTrustedDevice(runtime, name))}
            />
          </Row>
        ))}
        <View style={styles.row}>
          <AddButton label={t('automation.addDevice')} onPress={() => setIsAdding(true)} />
        </View>
      </ListCard>
      <ErrorMessage message={errorMessage} />
      {isAdding && (
        <Sheet content="textInput" header={t('automation.addDevice')} onClose={closeSheet}>
          <ConnectedDevice onAdded={closeSheet} />
          <TextEntryForm
            label={t('automation.deviceName')}
            placeholder={t('automation.devicePlaceholder')}
            submitLabel={t('common.add')}
            onSubmit={(name) => addTrustedDevice(runtime, name)}
            onSuccess={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACING.gap },
  row: { paddingVertical: 2 },
  removeButton: { marginRight: -10 },
});
