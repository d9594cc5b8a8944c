import {
  issueRoutes,
  type Issue,
  type IssueFields,
} from '@siteroll/core/contracts/issues';
import {
  applyResolutionPatch,
  type ResolutionPatch,
} from '@siteroll/core/issues/resolution';
import { useTranslation } from 'react-i18next';
import { createId } from '../../services/createId';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import { useAccount } from '../app/useAccount';
import { useRecordActions } from '../data/useRecordActions';
import { useSubmitChange } from '../data/useSubmitChange';
import { usePhotoActions } from '../photos/usePhotoActions';
import { useSite } from '../sites/useSite';
import { issueCollection } from './useIssues';

export function useIssueActions() {
  const { t } = useTranslation('issues');
  const { user } = useAccount();
  const site = useSite();
  const submitChange = useSubmitChange();
  const { uploadPhotos } = usePhotoActions();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: issueCollection,
    routes: issueRoutes,
    idParameter: 'issueId',
    getName: issue => issue.title,
  });

  function uploadIssuePhotos(
    { unit, title }: IssueFields,
    photos: readonly PhotoAttachment[],
  ) {
    return uploadPhotos(photos, { module: 'issues', unit, caption: title });
  }

  async function createIssue(
    fields: IssueFields,
    photos: readonly PhotoAttachment[],
  ) {
    const body = {
      ...fields,
      photoIds: await uploadIssuePhotos(fields, photos),
    };
    const issue: Issue = {
      ...body,
      id: createId(),
      siteId: site.id,
      status: 'open',
      resolvedAt: null,
      pastResolutions: [],
      createdBy: user.id,
      createdByName: user.displayName,
      createdAt: new Date().toISOString(),
    };
    await createRecord(issue, body);
  }

  /** Sends additions and removals, so that photos added by other users are kept. */
  async function setIssuePhotos(
    issue: Issue,
    photos: readonly PhotoAttachment[],
  ) {
    const photoIds = await uploadIssuePhotos(issue, photos);
    const addPhotoIds = photoIds.filter(id => !issue.photoIds.includes(id));
    const removePhotoIds = issue.photoIds.filter(id => !photoIds.includes(id));
    if (addPhotoIds.length + removePhotoIds.length > 0) {
      await submitChange(issueRoutes.update, {
        params: { issueId: issue.id },
        body: { addPhotoIds, removePhotoIds },
        label: t('changes.photos', { title: issue.title }),
        effects: [issueCollection.update(issue, { photoIds })],
      });
    }
  }

  function changeIssueStatus(
    issue: Issue,
    patch: ResolutionPatch & Pick<Issue, 'status'>,
  ) {
    const fields = applyResolutionPatch(issue, patch, new Date().toISOString());
    return submitChange(issueRoutes.update, {
      params: { issueId: issue.id },
      body: patch,
      label: t(patch.status === 'open' ? 'changes.reopen' : 'changes.resolve', {
        title: issue.title,
      }),
      effects: [issueCollection.update(issue, fields)],
    });
  }

  return {
    createIssue,
    setIssuePhotos,
    changeIssueStatus,
    updateIssue: updateRecord,
    deleteIssue: deleteRecord,
  };
}
