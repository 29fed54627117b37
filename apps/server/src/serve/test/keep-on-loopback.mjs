// Loaded into a server under test. Push services have fixed addresses, so this sends them to a stand-in.
const realFetch = globalThis.fetch;

globalThis.fetch = (url, init) => {
  const { hostname, pathname } = new URL(String(url));
  const target = hostname === '127.0.0.1' ? url : new URL(pathname, process.env.PUSH_STAND_IN);
  return realFetch(target, init);
};
