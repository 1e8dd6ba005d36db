import { beforeEach } from 'vitest';
import { clearStack } from '../stack/clearStack';

beforeEach(clearStack);
