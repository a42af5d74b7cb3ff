import type { WritableEntity } from '../schemas/fields';
import type { AnyRow, Row } from '../schemas/rows';
import { accountRules } from './account';
import { activityRules } from './activity';
import { contactRules } from './contact';
import { taskRules } from './task';
import type { EntityRules } from './types';

const rulesByEntity: { [E in WritableEntity]: EntityRules<Row<E>> } = {
  account: accountRules,
  contact: contactRules,
  activity: activityRules,
  task: taskRules,
  jobsite: {
    operations: ['create', 'update', 'delete'],
    requiredFields: ['accountId', 'label'],
    immutableFields: ['accountId'],
  },
  taskComment: {
    operations: ['create'],
    requiredFields: ['taskId', 'body'],
    completeCreate: (payload, { author }) => ({ ...payload, authorId: author.id }),
  },
  attachment: { operations: ['update', 'delete'], requiredFields: [] },
};

export function getEntityRules(entity: WritableEntity): EntityRules<AnyRow> {
  return rulesByEntity[entity];
}
