import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/use-runtime';

import type { RootScreenProps } from '../navigation/routes';
import { DiscardGuard } from './discard-guard';
import {
  createDraftFromRule,
  createEmptyDraft,
  type EditorRoutes,
  type RuleDraft,
} from './rule-draft';
import { RuleEditorScreen } from './rule-editor-screen';
import { useEditorExit } from './use-editor-exit';
import { ZoneEditorScreen } from './zone-editor-screen';

const Stack = createNativeStackNavigator<EditorRoutes>();

/** Holds the draft that the rule editor and the zone editor share. */
export function RuleEditorNavigator({ route }: RootScreenProps<'ruleEditor'>): ReactElement {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const { isExiting, exitEditor } = useEditorExit();
  const [initialDraft] = useState(() => {
    const { rules, zones } = store.getState();
    const rule = rules.find(({ id }) => id === route.params.ruleId);
    return rule
      ? createDraftFromRule(t, rule, zones)
      : createEmptyDraft(services.system.createId());
  });
  const [draft, setDraft] = useState(initialDraft);

  const changeDraft = (changes: Partial<RuleDraft>): void =>
    setDraft((previous) => ({ ...previous, ...changes }));
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="rule">
          {(props) => (
            <RuleEditorScreen {...props} draft={draft} onChange={changeDraft} onDone={exitEditor} />
          )}
        </Stack.Screen>
        <Stack.Screen name="zone">
          {(props) => <ZoneEditorScreen {...props} draft={draft} onChange={changeDraft} />}
        </Stack.Screen>
      </Stack.Navigator>
      <DiscardGuard hasChanges={hasChanges && !isExiting} />
    </>
  );
}
