// The CEA-608 character grid.
export const CAPTION_ROW_COUNT = 15
export const CAPTION_COLUMN_COUNT = 32
