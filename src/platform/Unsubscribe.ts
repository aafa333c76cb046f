/** Removes a listener or cancels a timer. Calling it again has no effect. */
export type Unsubscribe = () => void;
