import type { Draft, draftRoutes } from '@siteroll/core/contracts/drafts';
import { createDisconnectSignal } from '../../http/abortSignal';
import { createFieldError } from '../../http/errors';
import type { RouteContext } from '../../http/routeHandler';
import { ModelError } from '../../services/model/modelClient';
import { recognizeUpload } from '../photos/recognizeUpload';
import { loadSecretFilters } from '../sites/loadSecretFilters';
import { getSite } from '../sites/queries';
import { applyProposal } from './applyProposal';
import { buildDraft } from './buildDraft';
import { extractFields } from './extraction/extractFields';
import { requestProposal, type DraftInput } from './requestProposal';

type DraftContext = RouteContext<typeof draftRoutes.create>;

async function loadInput(
  { body, file, services }: DraftContext,
  signal: AbortSignal,
): Promise<DraftInput> {
  if (!file) {
    if (body.text === undefined) {
      throw createFieldError('text', 'Send a photo or the text of a ticket.');
    }
    return { type: 'text', text: body.text };
  }
  const ocrResult = await recognizeUpload(services, file.bytes, signal);
  return { type: 'photo', bytes: file.bytes, ocrResult };
}

/** Works in memory only. A client that disconnects cancels both OCR and the model request. */
export async function createDraft(context: DraftContext): Promise<Draft> {
  const { site, services, request, reply } = context;
  const signal = createDisconnectSignal(reply);
  const input = await loadInput(context, signal);
  const { units } = await getSite(context, site.id);
  const extractionContext = { ...site, units };
  const extraction = extractFields(
    input.type === 'text' ? input.text : input.ocrResult,
    extractionContext,
  );
  if (!services.model) {
    return {
      ...buildDraft(extraction, input.type),
      modelStatus: 'notConfigured',
    };
  }

  try {
    const proposal = await requestProposal(services.model, {
      input,
      today: site.today,
      filter: (await loadSecretFilters(context)).promptFilter,
      signal,
    });
    return {
      ...buildDraft(
        applyProposal(extraction, proposal, extractionContext),
        input.type,
      ),
      modelStatus: 'succeeded',
    };
  } catch (error) {
    if (!(error instanceof ModelError)) {
      throw error;
    }
    request.log.warn({ err: error }, 'Model request for a draft failed');
    return { ...buildDraft(extraction, input.type), modelStatus: 'failed' };
  }
}
