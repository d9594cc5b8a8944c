import type { SiteDocument } from '@siteroll/core/contracts/documents';
import { useDocumentSummary } from '../../hooks/documents/useDocumentSummary';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { Row } from '../ui';
import { DocumentBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';

export function DocumentRow({
  document,
}: {
  document: LocalRecord<SiteDocument>;
}) {
  const navigation = useAppNavigation();
  const summary = useDocumentSummary(document);
  return (
    <Row
      leading={<DocumentThumbnail document={document} />}
      title={document.title}
      subtitle={summary}
      onPress={() => navigation.navigate('DocumentDetail', { id: document.id })}
    >
      <DocumentBadges document={document} />
    </Row>
  );
}
