import { CrisisHelp } from '../src/components/crisis/CrisisHelp.js';

export default function CrisisScreen() {
  return <CrisisHelp />;
}
