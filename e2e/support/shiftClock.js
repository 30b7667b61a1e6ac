// Loaded into a server's process before its own code. See clock.ts.
const realNow = Date.now;
const offsetMs = Number(process.env.CLOCK_OFFSET_MS);

Date.now = () => realNow() + offsetMs;
