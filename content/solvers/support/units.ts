export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;

export const INCHES_PER_FOOT = 12;
export const FEET_PER_YARD = 3;

export const NICKEL_CENTS = 5;
export const DIME_CENTS = 10;
export const QUARTER_CENTS = 25;

export const RIGHT_ANGLE = 90;
export const STRAIGHT_ANGLE = 180;
export const FULL_TURN = 360;
