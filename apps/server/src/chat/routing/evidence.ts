/** Score offsets for weak and strong evidence. The runner-up usually trails a right match by about 0.1. */
export const WEAK = 0.03;
export const STRONG = 0.06;
