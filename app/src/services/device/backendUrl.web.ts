export const backendUrl = (): string => window.location.origin;
