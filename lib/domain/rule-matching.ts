import { calculateDistanceM } from './coordinates';
import type { Coordinates, Rule, Zone } from './types';

export const MIN_ZONE_RADIUS_M = 50;
export const MAX_ZONE_RADIUS_M = 2000;

export interface RuleMatch {
  rule: Rule;
  /** The zone of `rule` that contains the point, if any. */
  zone: Zone | null;
}

export function getDefaultRule(rules: readonly Rule[]): Rule {
  const defaultRule = rules.find((rule) => rule.isDefault);
  if (!defaultRule) throw new Error(`None of the ${rules.length} rules has isDefault set.`);
  return defaultRule;
}

/** Returns every rule except the default rule, highest priority first. */
export function listRulesByPriority(rules: readonly Rule[]): Rule[] {
  return rules.filter((rule) => !rule.isDefault).sort((a, b) => a.sortIndex - b.sortIndex);
}

function isPointInZone(point: Coordinates, zone: Zone): boolean {
  return calculateDistanceM(zone, point) <= zone.radiusM;
}

export function findRuleZone(
  zones: readonly Zone[],
  ruleId: string,
  point: Coordinates,
): Zone | undefined {
  return zones.find((zone) => zone.ruleId === ruleId && isPointInZone(point, zone));
}

/**
 * Returns the rule whose id is `selectedRuleId`; without one, the first rule that has a zone
 * containing `point`; without one, the default rule.
 */
export function matchRule(
  rules: readonly Rule[],
  zones: readonly Zone[],
  point: Coordinates | null,
  selectedRuleId: string | null = null,
): RuleMatch {
  const containingZones = point ? zones.filter((zone) => isPointInZone(point, zone)) : [];
  const findZone = (rule: Rule): Zone | undefined =>
    containingZones.find((zone) => zone.ruleId === rule.id);
  const rule =
    rules.find(({ id }) => id === selectedRuleId) ??
    listRulesByPriority(rules).find(findZone) ??
    getDefaultRule(rules);
  return { rule, zone: findZone(rule) ?? null };
}

export function clampZoneRadius(radiusM: number): number {
  return Math.min(MAX_ZONE_RADIUS_M, Math.max(MIN_ZONE_RADIUS_M, Math.round(radiusM)));
}

/** Returns up to `maxCount` zones, ordered by the distance from `point` to their edge. */
export function listNearestZones(
  zones: readonly Zone[],
  point: Coordinates,
  maxCount: number,
): Zone[] {
  return zones
    .map((zone) => ({ zone, distanceM: calculateDistanceM(zone, point) - zone.radiusM }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, maxCount)
    .map(({ zone }) => zone);
}
