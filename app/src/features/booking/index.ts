export { type DraftStop, type End, ENDS, type Shipment, shipmentOf, toDraftStop } from './draft';
export { findFitProblem, type FitProblem } from './fit';
export { forgetDraft, keepDraft } from './keep-draft';
export { EARLIER_ORDER_MADE, sendBooking } from './send-booking';
export { draftChanged, draftCleared, useDraft, useDraftRestored, useStops, useSentPrice } from './slice';
export { STEPS, useBookAgain, useOpenConfirm, useStepNavigation } from './steps';
export { useDraftRoute, useQuote } from './trip-queries';
