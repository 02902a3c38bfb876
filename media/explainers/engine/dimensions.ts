export const FRAME_WIDTH = 1280;
export const FRAME_HEIGHT = 720;
/** Height of the drawing area. The caption band fills the rest of the frame. */
export const STAGE_HEIGHT = 576;
export const FRAMES_PER_SECOND = 25;
/** 9.6 points when the frame is shown 340 points wide. */
export const MIN_LABEL_SIZE = 36;
