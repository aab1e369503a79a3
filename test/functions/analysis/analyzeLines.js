import { analyzeTranscript } from 'afterword-functions/src/analysis/analyzeTranscript';

const LINE_INTERVAL_SEC = 10;
const LINE_DURATION_SEC = 8;

/** Analyzes `lines`, one every ten seconds, as recorded on Tuesday 2027-01-12. */
export function analyzeLines(lines, parameters = {}) {
  return analyzeTranscript({
    segments: lines.map((text, index) => ({
      startSec: index * LINE_INTERVAL_SEC,
      endSec: index * LINE_INTERVAL_SEC + LINE_DURATION_SEC,
      text,
    })),
    recordedAt: new Date('2027-01-12T15:00:00Z'),
    timeZone: 'UTC',
    ...parameters,
  });
}
