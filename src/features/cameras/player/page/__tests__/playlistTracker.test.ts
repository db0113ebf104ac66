import { createPlaylistTracker } from '../playlistTracker';

it('a playlist that was frozen from the first load never advances', () => {
  const tracker = createPlaylistTracker();

  tracker.recordPlaylist(10, 2, 0);
  tracker.recordPlaylist(10, 2, 2000);

  expect(tracker.isAdvancing(2000)).toBe(false);
});

it.each([
  [1, 5000],
  [2, 5000],
  [10, 25_000],
])('a playlist with %d s segments advances for %d ms after it has grown', (targetSeconds, expectedMs) => {
  const tracker = createPlaylistTracker();

  tracker.recordPlaylist(10, targetSeconds, -2000);
  tracker.recordPlaylist(11, targetSeconds, 0);
  tracker.recordPlaylist(11, targetSeconds, 2000);

  expect([tracker.isAdvancing(expectedMs - 1), tracker.isAdvancing(expectedMs)]).toEqual([true, false]);
});
