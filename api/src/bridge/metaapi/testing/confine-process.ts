import { confineToLoopback } from './loopback';

// Loaded first by a child process or a thread that is to talk to the stand-in.
confineToLoopback(process.env.STAND_IN_CERT!);
