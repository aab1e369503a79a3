import { isHeldOut, readAnalysisData } from '../evaluation/analysisData.js';
import { createAnalysisMetrics } from '../evaluation/analysisMetrics.js';

function formatMean(results) {
  const total = results.reduce((sum, { score }) => sum + score, 0);
  return `${(total / results.length).toFixed(3)} (n=${results.length})`;
}

function evaluateMetric({ name, target, rows, scoreRow }) {
  const results = rows.map((row) => ({ score: Number(scoreRow(row)), isHeldOut: isHeldOut(row) }));
  const columns = {
    development: formatMean(results.filter((result) => !result.isHeldOut)),
    'held out': formatMean(results.filter((result) => result.isHeldOut)),
    all: formatMean(results),
    target,
  };
  return [name, columns];
}

const [directory] = process.argv.slice(2);
if (directory) {
  const metrics = createAnalysisMetrics(await readAnalysisData(directory));
  console.table(Object.fromEntries(metrics.map(evaluateMetric)));
} else {
  console.error('Usage: npm run evaluate:analysis -- DIRECTORY');
  process.exitCode = 1;
}
