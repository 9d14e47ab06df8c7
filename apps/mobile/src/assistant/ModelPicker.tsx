import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ImageIcon from 'lucide-react-native/icons/image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Icon, ListGroup, ListRow, Sheet, Text } from '../design';
import type { AssistantModelView } from '../protocol/types.gen';

interface ModelPickerProps {
  models: AssistantModelView[];
  selectedModel: AssistantModelView;
  isPhi: boolean;
  onSelect: (name: string) => void;
}

export function ModelPicker({ models, selectedModel, isPhi, onSelect }: ModelPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function describeModel({ capabilities, description }: AssistantModelView): string {
    const labels = (['chat', 'image'] as const)
      .filter(capability => capabilities.includes(capability))
      .map(capability => t(`assistant.models.capability.${capability}`));
    return [labels.join(' · '), description].filter(Boolean).join('\n');
  }

  return (
    <>
      <Chip
        icon={Sparkles}
        trailingIcon={ChevronDown}
        label={selectedModel.name}
        accessibilityLabel={t('assistant.models.current', { name: selectedModel.name })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('assistant.models.title')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {models.map(model => (
            <ListRow
              key={model.name}
              icon={model.capabilities.includes('chat') ? Sparkles : ImageIcon}
              title={model.name}
              subtitle={describeModel(model)}
              selected={model === selectedModel}
              trailing={model === selectedModel && <Icon icon={Check} color="primary" />}
              onPress={() => {
                onSelect(model.name);
                setIsOpen(false);
              }}
            />
          ))}
        </ListGroup>
        <Text variant="meta" color="textTertiary">
          {t(isPhi ? 'assistant.models.approvedOnly' : 'assistant.models.pricing')}
        </Text>
      </Sheet>
    </>
  );
}
