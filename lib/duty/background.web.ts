// A browser runs no background task, so a customer's first download needs none of its code.
export {};
