export * from './billSplit';
export * from './discount';
export * from './margin';
export * from './unitPrice';
