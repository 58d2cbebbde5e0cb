// Preloaded into a server under trial, so that no value made up by a trial can lead it to another machine.
import net from 'node:net';

const { connect } = net.Socket.prototype;
net.Socket.prototype.connect = function connectOnLoopback(...args) {
  const [first, second] = args.flat();
  const host = typeof first === 'object' ? first.host : typeof second === 'string' && second;
  if (host && !['127.0.0.1', 'localhost'].includes(host)) throw new Error('A trial stays on loopback');
  return connect.apply(this, args);
};
