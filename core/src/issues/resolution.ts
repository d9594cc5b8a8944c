import type { Issue } from '../contracts/issues';

export type ResolutionState = Pick<
  Issue,
  'status' | 'actionTaken' | 'resolvedAt' | 'pastResolutions'
>;

export interface ResolutionPatch {
  status?: Issue['status'];
  actionTaken?: string;
  resolvedAt?: string;
}

/** Moves the current resolution, if there is one, to `pastResolutions`. */
function archiveResolution(
  state: ResolutionState,
  reopenedAt: string | null,
): ResolutionState {
  const { actionTaken, resolvedAt, pastResolutions } = state;
  if (resolvedAt === null) {
    return state;
  }
  return {
    status: 'open',
    actionTaken: '',
    resolvedAt: null,
    pastResolutions: [
      ...pastResolutions,
      { actionTaken, resolvedAt, reopenedAt },
    ],
  };
}

function mergeFields(
  state: ResolutionState,
  patch: ResolutionPatch,
  now: string,
): ResolutionState {
  const status = patch.status ?? state.status;
  const resolvedAt = patch.resolvedAt ?? state.resolvedAt ?? now;
  return {
    status,
    actionTaken: patch.actionTaken ?? state.actionTaken,
    resolvedAt: status === 'resolved' ? resolvedAt : null,
    pastResolutions: state.pastResolutions,
  };
}

/**
 * Reopening archives the resolution, and so does resolving again, as when two users resolve offline.
 * A patch with no `status` corrects the resolution in place.
 */
export function applyResolutionPatch(
  state: ResolutionState,
  patch: ResolutionPatch,
  now: string,
): ResolutionState {
  if (patch.status === 'open') {
    return mergeFields(archiveResolution(state, now), patch, now);
  }
  const isNewResolution =
    patch.status === 'resolved' && patch.actionTaken !== undefined;
  return mergeFields(
    isNewResolution ? archiveResolution(state, null) : state,
    patch,
    now,
  );
}
