// The result of every service method that adds a listener.

export type Unsubscribe = () => void;
