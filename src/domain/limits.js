// Input limits shared by the forms, the operation rules and the server.

export const MAX_AMOUNT_PAISE = 10_00_00_000 * 100;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_YEARS_AHEAD = 2;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const MAX_OPERATION_BYTES = 256 * 1024;
export const MAX_CHANGES_PER_OPERATION = 200;
export const MAX_MEMBER_COUNT = 10;
