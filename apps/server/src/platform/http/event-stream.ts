import { PassThrough } from 'node:stream';
import { SECOND } from '@cafe/domain/duration';
import type { Live } from '../live';
import { RawReply } from './handlers';

const HEARTBEAT_INTERVAL = 15 * SECOND;

const openStreams = new WeakMap<Live, Set<PassThrough>>();

/** `watched` maps each topic to the name by which the client knows it. */
export function eventStream(live: Live, watched: ReadonlyMap<string, string>): RawReply {
  const stream = new PassThrough();
  const send = (event: string, data: string): void => {
    // A client that has stopped reading is dropped, and looks again when it reconnects.
    if (stream.writable && !stream.write(`event: ${event}\ndata: ${data}\n\n`)) stream.destroy();
  };
  const stops = [...watched].map(([topic, name]) => live.watch(topic, () => send('changed', name)));
  const heartbeat = setInterval(() => send('heartbeat', '1'), HEARTBEAT_INTERVAL);
  const streams = openStreams.get(live) ?? new Set();
  openStreams.set(live, streams.add(stream));
  stream.once('close', () => {
    clearInterval(heartbeat);
    streams.delete(stream);
    for (const stop of stops) stop();
  });
  send('ready', '1');
  return new RawReply(stream, { 'content-type': 'text/event-stream', 'x-accel-buffering': 'no' });
}

/** An open stream would hold up a shutdown for ever. */
export function endEventStreams(live: Live): void {
  for (const stream of openStreams.get(live) ?? []) stream.end();
}
