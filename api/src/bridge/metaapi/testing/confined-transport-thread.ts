// The thread that sends closes, able to reach nothing but the stand-in.
import './confine-process';
import '../rest/transport-thread';
