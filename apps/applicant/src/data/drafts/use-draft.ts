import { fail, type FailureCode, type Result } from '@voter/client';
import type { Locality, VoterRequest } from '@voter/contract';
import { isAbroad, roundCoordinate, type Modality } from '@voter/rules';
import { useMemo } from 'react';
import type { LocationFailureCode } from '../../device/device';
import type { AccountScope } from '../account-scope';
import { removeFile } from '../attachments/attach-file';
import { getServerTime } from '../queries/use-election';
import { useAccountScope } from '../scope-context';
import { discardDraft } from '../work/unsent-work';
import { useWork } from '../work/use-work';
import { startDraftFrom } from './copy-request';
import { applyLocation, applyTypedValue, createDraft, type Draft, type DraftStep } from './draft';
import type { DraftFieldPath } from './draft-fields';
import { addDraft, editDraft } from './update-draft';

export function useDraft(): Draft | null {
  return useWork((work) => work.draft);
}

/** For a component that should not render again on every keystroke. */
export function useDraftValue<Selection>(selector: (draft: Draft | null) => Selection): Selection {
  return useWork((work) => selector(work.draft));
}

type LocationResult = Result<Locality, FailureCode | LocationFailureCode>;

interface DraftActions {
  /** Creates the draft, or changes the modality of the existing one. */
  startDraft: (modality: Modality) => void;
  startDraftFrom: (request: VoterRequest) => Promise<void>;
  saveField: (path: DraftFieldPath, value: string) => void;
  saveStep: (step: DraftStep) => void;
  saveHealthDataConsent: (hasConsent: boolean) => void;
  confirmCard: () => void;
  fillFromLocation: () => Promise<LocationResult>;
  deleteDraft: () => void;
}

export function useDraftActions(): DraftActions {
  const scope = useAccountScope();
  return useMemo(() => {
    const patchDraft = (patch: Partial<Draft>): void =>
      editDraft(scope, (draft) => ({ ...draft, ...patch }));

    return {
      startDraft(modality) {
        const { draft } = scope.work.getState();
        // A justification, with its health data, must never pass for a proof of stay, nor the reverse.
        if (draft && isAbroad(draft.modality) !== isAbroad(modality)) {
          removeFile(scope, { requestId: draft.id, kind: 'stay_proof' });
        }
        addDraft(scope, createDraft(scope.device.createId(), modality, getServerTime(scope)));
        patchDraft({ modality });
      },
      startDraftFrom: (request) => startDraftFrom(scope, request),
      saveField: (path, value) => editDraft(scope, (draft) => applyTypedValue(draft, path, value)),
      saveStep: (step) => patchDraft({ step }),
      saveHealthDataConsent: (hasHealthDataConsent) => patchDraft({ hasHealthDataConsent }),
      confirmCard: () => patchDraft({ isCardConfirmed: true }),
      fillFromLocation: () => fillFromLocation(scope),
      deleteDraft: () => scope.work.update(discardDraft),
    };
  }, [scope]);
}

async function fillFromLocation(scope: AccountScope): Promise<LocationResult> {
  const position = await scope.device.getCoordinates();
  if (!position.ok) return position;

  // The exact position never leaves the device.
  const { lat, lng } = position.value;
  const coordinates = { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
  const result = await scope.client.call('POST /locations/reverse-geocode', { body: coordinates });
  if (!result.ok) return result;
  if (!result.value.country) return fail('location_unavailable');

  editDraft(scope, (draft) => applyLocation(draft, coordinates, result.value));
  return result;
}
