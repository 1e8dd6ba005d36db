// One run in a process of its own, for a test to kill.
import { sendDueDigests } from '../sendDueDigests';

await sendDueDigests(Number(process.argv[2]));
