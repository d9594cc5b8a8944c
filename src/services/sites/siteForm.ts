import { noteSchema, unitSchema } from '@siteroll/core/contracts/fields';
import {
  siteFieldsSchema,
  unitListSchema,
  type UnitRename,
} from '@siteroll/core/contracts/sites';
import { limits } from '@siteroll/core/limits';
import { parseUnitList } from '@siteroll/core/sites/unitList';
import { findUnit, getUnitKey } from '@siteroll/core/sites/unitNames';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** `savedName` is the unit's name before this edit, and null for a new unit. */
const unitDraftSchema = z.object({
  name: z.string(),
  savedName: z.string().nullable(),
});

export type UnitDraft = z.infer<typeof unitDraftSchema>;

/** Appends the units in `text` that `drafts` lacks. */
export function appendUnits(drafts: UnitDraft[], text: string): UnitDraft[] {
  const listedKeys = new Set(drafts.map(draft => getUnitKey(draft.name)));
  const newNames = parseUnitList(text).filter(
    name => !listedKeys.has(getUnitKey(name)),
  );
  return [...drafts, ...newNames.map(name => ({ name, savedName: null }))];
}

export function findUnitsError(drafts: UnitDraft[]): string | undefined {
  const names = drafts.map(draft => draft.name);
  const longName = names.find(name => name.length > limits.unitCharacters);
  return longName
    ? `“${longName.slice(0, 20)}…” is over ${limits.unitCharacters} characters. Put commas or new lines between units.`
    : unitListSchema.safeParse(names).error?.issues[0]?.message;
}

function listRenames(drafts: UnitDraft[]): UnitRename[] {
  return drafts.flatMap(({ name, savedName }) =>
    savedName === null || savedName === name
      ? []
      : { formerName: savedName, currentName: name },
  );
}

/** Text left in the units input is saved as if Add had been pressed. */
export const siteFormSchema = siteFieldsSchema
  .omit({ units: true })
  .extend({
    unitDrafts: z.array(unitDraftSchema),
    unitText: z.string(),
    secretNotes: noteSchema.optional(),
  })
  .transform(({ unitDrafts, unitText, secretNotes, ...fields }, context) => {
    const drafts = appendUnits(unitDrafts, unitText);
    const message = findUnitsError(drafts);
    if (message) {
      context.addIssue({ code: 'custom', path: ['unitText'], message });
    }
    return {
      fields: { ...fields, units: drafts.map(draft => draft.name) },
      unitRenames: listRenames(drafts),
      secretNotes,
    };
  });

export type SiteFormOutput = z.output<typeof siteFormSchema>;
export type SiteForm = UseFormReturn<
  z.input<typeof siteFormSchema>,
  unknown,
  SiteFormOutput
>;

export function createUnitRenameSchema(otherUnits: string[]) {
  return z.object({
    name: unitSchema.refine(
      name => !findUnit(otherUnits, name),
      'Another unit already has this name.',
    ),
  });
}
