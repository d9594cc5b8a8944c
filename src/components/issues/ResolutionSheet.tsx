import {
  resolutionFormSchema,
  type Issue,
  type ResolutionFormValues,
} from '@siteroll/core/contracts/issues';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { convertWallTimeToInstant } from '@siteroll/core/dates/wallTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import { useSite, useToday } from '../../hooks/sites/useSite';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import {
  ControlledDateField,
  ControlledTextField,
  FormSheet,
  useZodForm,
} from '../form';
import { PhotoField } from '../photos/PhotoField';

interface ResolutionSheetProps {
  issue: Issue;
  onClose(): void;
}

/** Resolves an open issue, or edits the resolution of a resolved one. */
export function ResolutionSheet({ issue, onClose }: ResolutionSheetProps) {
  const { t } = useTranslation('issues');
  const { timeZone } = useSite();
  const today = useToday();
  const { changeIssueStatus, updateIssue, setIssuePhotos } = useIssueActions();
  const [photos, setPhotos] = useState<PhotoAttachment[]>([]);
  const [defaultInstant] = useState(
    () => issue.resolvedAt ?? new Date().toISOString(),
  );
  const defaultDate = getCalendarDate(defaultInstant, timeZone);
  const form = useZodForm(resolutionFormSchema, {
    actionTaken: issue.actionTaken,
    resolvedOn: defaultDate,
  });
  const isOpen = issue.status === 'open';

  async function handleSubmit({
    actionTaken,
    resolvedOn,
  }: ResolutionFormValues) {
    const resolvedAt =
      resolvedOn === defaultDate
        ? defaultInstant
        : convertWallTimeToInstant(
            `${resolvedOn}T12:00:00`,
            timeZone,
          ).toISOString();
    if (isOpen) {
      await changeIssueStatus(issue, {
        status: 'resolved',
        actionTaken,
        resolvedAt,
      });
    } else {
      await updateIssue(issue, { actionTaken, resolvedAt });
    }
    await setIssuePhotos(
      { ...issue, status: 'resolved', actionTaken, resolvedAt },
      [...issue.photoIds, ...photos],
    );
  }

  return (
    <FormSheet
      form={form}
      title={isOpen ? t('resolveTitle') : t('editResolution')}
      submitLabel={isOpen ? t('resolveSubmit') : undefined}
      hasOtherEdits={photos.length > 0}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="actionTaken"
        label={t('fields.actionTaken')}
        placeholder={t('fields.actionTakenPlaceholder')}
        multiline
      />
      <ControlledDateField
        control={form.control}
        name="resolvedOn"
        label={t('fields.resolvedOn')}
        today={today}
        minimumDate={issue.occurredOn}
        maximumDate={today}
      />
      <PhotoField
        label={t('fields.resolutionPhotos')}
        value={photos}
        onChange={setPhotos}
      />
    </FormSheet>
  );
}
