const MAX_MISSED_SEGMENTS = 2.5;
const MIN_SEGMENT_SECONDS = 2;

interface PlaylistTracker {
  recordPlaylist(lastSequenceNumber: number, targetSeconds: number, now: number): void;
  isAdvancing(now: number): boolean;
}

/**
 * A frozen playlist fires no error, and its last segments play again on each retry. So a playlist counts as
 * advancing only after it has been seen to grow, and only until its next segments are overdue.
 */
export function createPlaylistTracker(): PlaylistTracker {
  let previousSequenceNumber = Infinity;
  let overdueAt = -Infinity;
  return {
    recordPlaylist(lastSequenceNumber, targetSeconds, now) {
      if (lastSequenceNumber > previousSequenceNumber) {
        overdueAt = now + MAX_MISSED_SEGMENTS * Math.max(targetSeconds, MIN_SEGMENT_SECONDS) * 1000;
      }
      previousSequenceNumber = lastSequenceNumber;
    },
    isAdvancing: (now) => now < overdueAt,
  };
}
