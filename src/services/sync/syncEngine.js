// Runs the background work of one family wedding: receiving, sending and uploading.

import { createUploadQueue } from '../media/uploadQueue';
import { sendNextBatch } from './batchSender';
import { createConnectionStore, isLive, isOffline } from './connectionStore';
import { createRetryLoop } from './retryLoop';
import { startWorkspaceReceiver } from './workspaceReceiver';

/**
 * Starts syncing `replica`. `onNotices` receives the notices of each batch; see `sendNextBatch`.
 * Returns the `connection` and `uploads` stores, `retrySync` and `stopSync`.
 */
export function startSyncEngine(services, replica, onNotices) {
  const { cloud, connectivity } = services;
  const connection = createConnectionStore();
  const canSend = () => isLive(connection.getState(), replica.getState());

  async function sendQueue() {
    while (canSend()) {
      const notices = await sendNextBatch(services, replica);
      if (!notices) return;
      connection.setState({ isUnreachable: false });
      onNotices(notices);
    }
  }

  const sendLoop = createRetryLoop(sendQueue, {
    onFailure: () => connection.setState({ isUnreachable: true }),
  });
  const uploadQueue = createUploadQueue(services, replica, canSend);
  const outgoingLoops = [sendLoop, uploadQueue];
  const loops = [...startWorkspaceReceiver(cloud, replica, connection), ...outgoingLoops];

  let couldSend = false;
  function handleConnectionChange() {
    const hasReconnected = !couldSend && canSend();
    couldSend = canSend();
    if (hasReconnected) outgoingLoops.forEach((loop) => loop.retryNow());
  }

  function retrySync() {
    // Firestore keeps reconnecting by itself, so a failure here only costs time.
    if (isOffline(connection.getState())) cloud.reconnect().catch(() => {});
    for (const loop of loops) loop.retryNow();
  }

  const unsubscribeFunctions = [
    connection.subscribe(handleConnectionChange),
    replica.subscribe(sendLoop.requestRun),
    replica.subscribe(uploadQueue.handleReplicaChange),
    connectivity.subscribe((isOnline) =>
      isOnline ? retrySync() : connection.setState({ isUnreachable: true }),
    ),
  ];

  function stopSync() {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    for (const loop of loops) loop.stopLoop();
  }

  return { connection, uploads: uploadQueue.store, retrySync, stopSync };
}
