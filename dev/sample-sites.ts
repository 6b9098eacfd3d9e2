import type { Coordinates, Language, Pricing } from '@/lib/domain/types';

export type LocalizedText = Record<Language, string>;

export interface SampleRule {
  name: LocalizedText;
  pricing: Partial<Pricing>;
}

export interface SampleSite {
  name: LocalizedText;
  address: LocalizedText;
  position: Coordinates;
  /** Null for a site that no zone covers. */
  ruleId: keyof typeof SAMPLE_RULES | null;
  radiusM: number;
  typicalMinutes: number;
}

export const SAMPLE_RULES = {
  mall: {
    name: { en: 'Riverside Mall', 'zh-Hans': '滨河购物中心' },
    pricing: { freeMinutes: 30, stepMinutes: 30, stepPrice: 5, capYuan: 40 },
  },
  airport: {
    name: { en: 'Airport', 'zh-Hans': '机场' },
    pricing: {
      freeMinutes: 15,
      isFreePeriodDeducted: false,
      mode: 'tiered',
      stepMinutes: 60,
      tiers: [
        { upToMinutes: 120, stepPrice: 10 },
        { upToMinutes: null, stepPrice: 5 },
      ],
      capYuan: 60,
      capPeriod: 'daily',
    },
  },
  office: {
    name: { en: 'Office', 'zh-Hans': '公司' },
    pricing: { freeMinutes: 0, stepMinutes: 60, stepPrice: 3, capYuan: 24 },
  },
  streets: {
    name: { en: 'Downtown streets', 'zh-Hans': '市区路侧' },
    pricing: {
      freeMinutes: 14,
      mode: 'tiered',
      stepMinutes: 15,
      tiers: [
        { upToMinutes: 74, stepPrice: 2.5 },
        { upToMinutes: null, stepPrice: 3.75 },
      ],
    },
  },
} satisfies Record<string, SampleRule>;

export const SAMPLE_SITES = {
  mall: {
    name: { en: 'Mall P2', 'zh-Hans': '商场 P2' },
    address: { en: '88 Jianguo Road, Chaoyang', 'zh-Hans': '北京市朝阳区建国路88号' },
    position: { lat: 39.90712, lng: 116.46985 },
    ruleId: 'mall',
    radiusM: 180,
    typicalMinutes: 130,
  },
  mallEast: {
    name: { en: 'Mall east gate', 'zh-Hans': '商场东门' },
    address: { en: '93 Jianguo Road, Chaoyang', 'zh-Hans': '北京市朝阳区建国路93号' },
    position: { lat: 39.90868, lng: 116.47205 },
    ruleId: 'mall',
    radiusM: 110,
    typicalMinutes: 25,
  },
  airport: {
    name: { en: 'Airport T2', 'zh-Hans': '机场 T2' },
    address: { en: 'Capital Airport Road, Shunyi', 'zh-Hans': '北京市顺义区首都机场路' },
    position: { lat: 40.07793, lng: 116.58744 },
    ruleId: 'airport',
    radiusM: 900,
    typicalMinutes: 170,
  },
  office: {
    name: { en: 'Office garage', 'zh-Hans': '公司地库' },
    address: { en: '10 Wangjing Street, Chaoyang', 'zh-Hans': '北京市朝阳区望京街10号' },
    position: { lat: 39.99512, lng: 116.47461 },
    ruleId: 'office',
    radiusM: 120,
    typicalMinutes: 220,
  },
  market: {
    name: { en: 'Market Street', 'zh-Hans': '菜市街' },
    address: { en: '21 Dongsi North Street, Dongcheng', 'zh-Hans': '北京市东城区东四北大街21号' },
    position: { lat: 39.93104, lng: 116.41108 },
    ruleId: 'streets',
    radiusM: 400,
    typicalMinutes: 40,
  },
  suburb: {
    name: { en: 'Fragrant Hills', 'zh-Hans': '香山' },
    address: { en: '40 Maimai Street, Haidian', 'zh-Hans': '北京市海淀区买卖街40号' },
    position: { lat: 39.99204, lng: 116.19012 },
    ruleId: null,
    radiusM: 0,
    typicalMinutes: 150,
  },
} satisfies Record<string, SampleSite>;

export type SiteId = keyof typeof SAMPLE_SITES;
