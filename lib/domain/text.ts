import { createFailure, createSuccess } from './result';
import type { Result } from './types';

const MAX_NAME_LENGTH = 30;
const MAX_NOTE_LENGTH = 80;

export type NameErrorCode = 'nameRequired' | 'nameTooLong';

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function hasChineseCharacters(text: string): boolean {
  return /[\u3400-\u9fff]/.test(text);
}

/** Validates the name of a rule or a zone and returns it trimmed. */
export function validateName(text: string): Result<string, NameErrorCode> {
  const name = text.trim();
  if (name === '') return createFailure('nameRequired');
  return countCodePoints(name) > MAX_NAME_LENGTH
    ? createFailure('nameTooLong')
    : createSuccess(name);
}

export function validateNote(text: string): Result<string, 'noteTooLong'> {
  const note = text.trim();
  return countCodePoints(note) > MAX_NOTE_LENGTH
    ? createFailure('noteTooLong')
    : createSuccess(note);
}

/** Parses a typed whole number of minutes, accepting full-width digits and a unit. */
export function parseMinutes(text: string): number | null {
  const match = /^(\d+)\s*(分钟|分|mins?|minutes?)?$/i.exec(text.normalize('NFKC').trim());
  return match ? Number(match[1]) : null;
}
