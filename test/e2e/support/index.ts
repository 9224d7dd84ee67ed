export { expect } from '@playwright/test';

export { generateCredentials, registerAccount } from '../../emulator/client';
export * from './accessibility';
export * from './app';
export * from './fixtures';
export * from './seed';
export * from './storage';
