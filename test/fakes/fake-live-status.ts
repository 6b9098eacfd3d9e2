/** Records each call, and keeps the last snapshot of either kind. */
export function createFakeLiveStatus() {
  const recordSnapshot = async (snapshot) => {
    liveStatus.lastSnapshot = snapshot;
  };
  const liveStatus = {
    lastSnapshot: null,
    updateStatus: jest.fn(recordSnapshot),
    endStatus: jest.fn(recordSnapshot),
  };
  return liveStatus;
}
