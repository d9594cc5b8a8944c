import type { SopInput, SopStep } from '@siteroll/core/contracts/sops';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { sops, sopSteps } from '../../db/schema/sops';
import {
  deleteRecordPhotos,
  type DeletionContext,
} from '../photos/deletePhotos';
import { requireLinkablePhotos } from '../photos/requireLinkablePhotos';

const stepsQuery = sql`
  select json_agg(
    json_build_object('id', ${sopSteps.id}, 'text', ${sopSteps.text}, 'photoId', ${sopSteps.photoId})
    order by ${sopSteps.stepIndex})
  from ${sopSteps}
  where ${sopSteps.siteId} = ${sops.siteId} and ${sopSteps.recordId} = ${sops.id}`;

export const stepsColumn: SQL<SopStep[]> = sql`(${stepsQuery})`;

async function deleteUnusedPhotos(
  context: DeletionContext,
  photoIds: string[],
): Promise<void> {
  const usingSteps = await context.db
    .select({ photoId: sopSteps.photoId })
    .from(sopSteps)
    .where(
      and(
        eq(sopSteps.siteId, context.site.id),
        inArray(sopSteps.photoId, photoIds),
      ),
    );
  const usedIds = new Set(usingSteps.map(step => step.photoId));
  await deleteRecordPhotos(
    context,
    photoIds.filter(id => !usedIds.has(id)),
  );
}

/** Also deletes the photos of the previous steps that no step of any SOP uses now. */
export async function replaceSteps(
  context: DeletionContext,
  sopId: string,
  steps: SopInput['steps'],
): Promise<void> {
  const { db, site } = context;
  await requireLinkablePhotos(
    context,
    'sops',
    steps.map(step => step.photoId),
  );
  const previousSteps = await db
    .delete(sopSteps)
    .where(and(eq(sopSteps.siteId, site.id), eq(sopSteps.recordId, sopId)))
    .returning({ photoId: sopSteps.photoId });
  if (steps.length > 0) {
    await db.insert(sopSteps).values(
      steps.map((step, stepIndex) => ({
        ...step,
        siteId: site.id,
        recordId: sopId,
        stepIndex,
      })),
    );
  }
  await deleteUnusedPhotos(context, listPhotoIds(previousSteps));
}
