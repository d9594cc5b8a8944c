import {
  issueFieldsSchema,
  type Issue,
  type IssueFields,
} from '@siteroll/core/contracts/issues';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import { useSite, useToday } from '../../hooks/sites/useSite';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import { ControlledDateField, ControlledTextField, useZodForm } from '../form';
import { PhotoField } from '../photos/PhotoField';
import { ControlledUnitField } from '../site/ControlledUnitField';
import { FormScreen } from '../site/FormScreen';

/** Edits `issue`, or creates an issue when it is absent. */
export function IssueForm({ issue }: { issue?: Issue }) {
  const { t } = useTranslation('issues');
  const { timeZone } = useSite();
  const today = useToday();
  const { createIssue, updateIssue, setIssuePhotos } = useIssueActions();
  const [editedPhotos, setEditedPhotos] = useState<PhotoAttachment[] | null>(
    null,
  );
  const photos = editedPhotos ?? issue?.photoIds ?? [];
  const form = useZodForm(
    issueFieldsSchema,
    issue ?? {
      title: '',
      description: '',
      unit: null,
      occurredOn: today,
      actionTaken: '',
    },
  );
  const { control } = form;

  async function handleSubmit(fields: IssueFields) {
    if (issue) {
      await updateIssue(issue, fields);
      await setIssuePhotos({ ...issue, ...fields }, photos);
    } else {
      await createIssue(fields, photos);
    }
  }

  return (
    <FormScreen
      form={form}
      title={issue ? t('editTitle') : t('createTitle')}
      hasOtherEdits={editedPhotos !== null}
      onSubmit={handleSubmit}
    >
      <ControlledTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
      />
      <PhotoField
        label={t('fields.photos')}
        value={photos}
        onChange={setEditedPhotos}
      />
      <ControlledUnitField control={control} name="unit" />
      <ControlledDateField
        control={control}
        name="occurredOn"
        label={t('fields.occurredOn')}
        today={today}
        maximumDate={
          issue?.resolvedAt
            ? getCalendarDate(issue.resolvedAt, timeZone)
            : today
        }
      />
      <ControlledTextField
        control={control}
        name="description"
        label={t('fields.description')}
        placeholder={t('fields.descriptionPlaceholder')}
        multiline
      />
      {issue?.status !== 'resolved' && (
        <ControlledTextField
          control={control}
          name="actionTaken"
          label={t('fields.actionSoFar')}
          placeholder={t('fields.actionSoFarPlaceholder')}
          multiline
        />
      )}
    </FormScreen>
  );
}
