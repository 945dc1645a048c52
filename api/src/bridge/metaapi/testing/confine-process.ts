import { confineToLoopback } from './loopback';

// Preloaded into a child process that is to talk to the stand-in.
confineToLoopback(process.env.STAND_IN_CERT!);
