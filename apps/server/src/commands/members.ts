import type { Command } from 'commander';

export function addMemberCommands(_: Command): void {}
