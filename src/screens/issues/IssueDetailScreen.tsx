import type { Issue } from '@siteroll/core/contracts/issues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueFooter } from '../../components/issues/IssueFooter';
import { IssueStatusBadges } from '../../components/issues/IssueStatusBadges';
import { IssueTasks } from '../../components/issues/IssueTasks';
import { IssueTimeline } from '../../components/issues/IssueTimeline';
import { ResolutionSheet } from '../../components/issues/ResolutionSheet';
import { PhotoCarousel } from '../../components/photos/PhotoCarousel';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordHeading } from '../../components/site/RecordHeading';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Section } from '../../components/ui';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import { useIssue } from '../../hooks/issues/useIssues';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { usePermission } from '../../hooks/sites/usePermission';
import type { ScreenProps } from '../../navigation/routes';

export function IssueDetailScreen({
  route,
  navigation,
}: ScreenProps<'IssueDetail'>) {
  const { t } = useTranslation('issues');
  const query = useIssue(route.params.id);
  const formatUnit = useFormatUnit();
  const { deleteIssue } = useIssueActions();
  const canEdit = usePermission('issues', 'write');
  const [editedIssue, setEditedIssue] = useState<Issue | null>(null);

  return (
    <RecordLoader query={query} title={t('detailTitle')}>
      {issue => (
        <SiteScreen
          title={t('detailTitle')}
          headerRight={
            <RecordHeaderActions
              module="issues"
              name={issue.title}
              message={t('deleteMessage')}
              onEdit={() => navigation.navigate('IssueEdit', route.params)}
              onDelete={() => deleteIssue(issue)}
            />
          }
          footer={
            canEdit && (
              <IssueFooter
                issue={issue}
                onResolve={() => setEditedIssue(issue)}
              />
            )
          }
        >
          {issue.photoIds.length > 0 && (
            <PhotoCarousel photoIds={issue.photoIds} />
          )}
          <RecordHeading
            title={issue.title}
            subtitle={issue.unit ? formatUnit(issue.unit) : undefined}
            syncState={issue.syncState}
          >
            <IssueStatusBadges issue={issue} />
          </RecordHeading>
          <Section
            title={t('history')}
            action={
              canEdit && issue.status === 'resolved'
                ? {
                    label: t('editResolution'),
                    onPress: () => setEditedIssue(issue),
                  }
                : undefined
            }
          >
            <IssueTimeline issue={issue} />
          </Section>
          <IssueTasks issueId={issue.id} />
          {editedIssue && (
            <ResolutionSheet
              issue={editedIssue}
              onClose={() => setEditedIssue(null)}
            />
          )}
        </SiteScreen>
      )}
    </RecordLoader>
  );
}
