/** A release exempts nothing from the guard on private addresses. Local runs swap this file. */
export const isExemptOrigin: (origin: string) => boolean = () => false;
