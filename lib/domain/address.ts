import { hasChineseCharacters } from './text';

export interface AddressParts {
  city: string | null;
  district: string | null;
  street: string | null;
  streetNumber: string | null;
  /** A landmark or building, used when there is no street. */
  name: string | null;
}

/** Joins the parts in the order of their script: largest first in Chinese, smallest first otherwise. */
export function formatAddress(parts: AddressParts): string | null {
  const { city, district, street, streetNumber, name } = parts;
  const isChinese = hasChineseCharacters([city, district, street ?? name].join(''));
  const numberedStreet = isChinese
    ? `${street}${streetNumber?.replace(/\d$/, '$&号') ?? ''}`
    : `${streetNumber ?? ''} ${street}`.trim();
  const smallestFirst = [...new Set([street ? numberedStreet : name, district, city])].filter(
    Boolean,
  );
  if (smallestFirst.length === 0) return null;
  return isChinese ? smallestFirst.reverse().join('') : smallestFirst.join(', ');
}
