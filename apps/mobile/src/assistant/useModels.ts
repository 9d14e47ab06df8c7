import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { listAssistantModelsOptions } from '../protocol/@tanstack/react-query.gen';
import { usePreference } from '../state/preferences';

const modelNameSchema = z.string();

/** The models that may read a conversation, and the one that the user chose among them. */
export function useModels(isPhi: boolean) {
  const query = useQuery({ ...listAssistantModelsOptions(), meta: { persist: true } });
  const [selectedName, selectModel] = usePreference('assistantModel', modelNameSchema, '');
  const allModels = query.data?.items ?? [];
  const models = allModels.filter(model => model.approvedForHealthcare || !isPhi);
  const selectedModel =
    models.find(model => model.name === selectedName) ??
    models.find(model => model.capabilities.includes('chat')) ??
    models.at(0);
  const hasUnapprovedModels =
    models.length < allModels.length || query.data?.hasUnapprovedModels === true;

  return { query, models, selectedModel, selectModel, hasUnapprovedModels };
}
