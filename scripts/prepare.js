// Builds before npm packs the product, or installs it from a git address. pnpm calls it too, and is passed over.
import { build } from './workspace.js';

if (!process.env.HIRING_WORKSPACE && !process.env.npm_config_user_agent?.startsWith('pnpm')) build();
