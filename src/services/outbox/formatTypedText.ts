import type { i18n as I18n } from 'i18next';
import { hasTypedFields, type OutboxEntry } from './outboxEntries';

/** One paragraph for each entry with typed fields: its label, then a line for each field. */
export function formatTypedText(
  i18n: I18n,
  entries: readonly OutboxEntry[],
): string {
  const t = i18n.getFixedT(null, ['outbox', 'common']);
  return entries
    .filter(hasTypedFields)
    .map(({ change, typedFields }) =>
      [
        change.label,
        ...typedFields.map(({ name, text }) =>
          t('common:fields.labelWithValue', {
            label: t(`fields.${name}`),
            value: text,
          }),
        ),
      ].join('\n'),
    )
    .join('\n\n');
}
