import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { LevelBars } from './LevelBars.js';

const BAR_COUNT = 45;
const FLOOR_DB = -55;
const CEILING_DB = -10;

function normalizeLevel(levelDb) {
  return Math.min(1, Math.max(0, (levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB)));
}

/** The last seconds of the recording's input level. */
export function LevelMeter({ isLive, height }) {
  const { recording } = useServices();
  const getLevel = useCallback(() => normalizeLevel(recording.getLevelDb()), [recording]);
  return <LevelBars getLevel={getLevel} barCount={BAR_COUNT} isLive={isLive} height={height} />;
}
