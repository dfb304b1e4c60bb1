export { compareDlqiTotals, DLQI_MEANINGFUL_CHANGE, type DlqiChange } from './dlqi-change';
export { buildDlqiHistory, type DlqiResult, toDlqiSeries } from './dlqi-history';
export { DLQI_ITEMS, DLQI_MAX_TOTAL, type DlqiAnswer, type DlqiItem } from './dlqi-items';
export { getDlqiOption, listDlqiOptions } from './dlqi-options';
export { type DlqiResponse, dlqiResponseSchema } from './dlqi-response';
export {
  calculateDlqiSubscales,
  countNotRelevantAnswers,
  DLQI_BAND_RANGES,
  DLQI_BANDS,
  type DlqiBand,
  scoreDlqiAnswers,
} from './dlqi-score';
export {
  countAnsweredItems,
  type DlqiDraft,
  type DlqiSelection,
  getResumeIndex,
  isCompleteSelection,
  toDlqiAnswers,
} from './dlqi-selections';
