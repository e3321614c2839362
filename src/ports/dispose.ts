/** Ends a subscription, a timer or a hold. Calling it again does nothing. */
export type Dispose = () => void;
