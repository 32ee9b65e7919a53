export const REGULAR_PHONE_SIZE = {width: 390, height: 844};
export const SMALL_PHONE_SIZE = {width: 320, height: 568};
