import type { Snapshot } from '@/core/http/generated/types.gen';

export type ApplySnapshot = (snapshot: Snapshot) => void | Promise<void>;

/**
 * A service that holds records of GET /me. The snapshot replaces every record that did not change
 * during its fetch, whatever the record's version, because a restored backup lowers versions. A
 * record that did change may be newer than the snapshot, so it is merged as an event would be.
 */
export interface SnapshotConsumer {
  /** Call this just before the fetch. It notes the records' identities, which a change replaces. */
  prepareForSnapshot: () => ApplySnapshot;
}
