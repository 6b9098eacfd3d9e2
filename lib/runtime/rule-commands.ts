import { createFailure } from '@/lib/domain/result';
import { formatIso } from '@/lib/domain/time';
import type { Pricing, Rule, Zone } from '@/lib/domain/types';

import type { Runtime } from './runtime';
import { type CommandResult, commitCollection, enqueueChange } from './state-change';

export interface RuleInput {
  /** The id of the rule to replace, or a new id. */
  id: string;
  name: string;
  pricing: Pricing;
  /** Replaces all zones of the rule. */
  zones: Zone[];
}

// Either of the two writes in a command can be the last before a crash. Zones whose rule is missing
// are ignored, so zones are saved before their rule and deleted after it.

/** Creates or replaces a rule. A new rule gets the lowest priority. */
export function saveRule(runtime: Runtime, input: RuleInput): Promise<CommandResult> {
  return enqueueChange(runtime, async ({ rules, zones }) => {
    const savedAt = formatIso(runtime.services.clock.getNowMs());
    const previousRule = rules.find(({ id }) => id === input.id);
    const rule: Rule = {
      id: input.id,
      isDefault: false,
      sortIndex: Math.max(...rules.map(({ sortIndex }) => sortIndex)) + 1,
      createdAt: savedAt,
      ...previousRule,
      ...input.pricing,
      name: input.name,
      updatedAt: savedAt,
    };

    const otherZones = zones.filter(({ ruleId }) => ruleId !== rule.id);
    const zoneResult = await commitCollection(runtime, 'zones', [...otherZones, ...input.zones]);
    if (!zoneResult.isSuccess) return zoneResult;
    return commitCollection(runtime, 'rules', [...rules.filter(({ id }) => id !== rule.id), rule]);
  });
}

export function deleteRule(runtime: Runtime, ruleId: string): Promise<CommandResult> {
  return enqueueChange(runtime, async ({ rules, zones }) => {
    const keptRules = rules.filter((rule) => rule.id !== ruleId || rule.isDefault);
    if (keptRules.length === rules.length) return createFailure('notFound');

    const result = await commitCollection(runtime, 'rules', keptRules);
    if (result.isSuccess) {
      const keptZones = zones.filter((zone) => zone.ruleId !== ruleId);
      await commitCollection(runtime, 'zones', keptZones);
    }
    return result;
  });
}

/** Stores the priority order. `ruleIds` lists the rules other than the default, highest first. */
export function reorderRules(runtime: Runtime, ruleIds: string[]): Promise<CommandResult> {
  return enqueueChange(runtime, ({ rules }) =>
    commitCollection(
      runtime,
      'rules',
      rules.map((rule) =>
        ruleIds.includes(rule.id) ? { ...rule, sortIndex: ruleIds.indexOf(rule.id) } : rule,
      ),
    ),
  );
}
