import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useState } from 'react';
import {
  getSampleUrl,
  loadSelectedSamples,
  saveSelectedSamples,
} from './sampleSelection';

export function SampleImages() {
  const { data: names = [] } = useQuery({
    queryKey: ['samples'],
    queryFn: async () => (await axios.get<string[]>('/dev/samples')).data,
  });
  const [selectedNames, setSelectedNames] = useState(loadSelectedSamples);

  useEffect(() => {
    const handleStorageChange = () => setSelectedNames(loadSelectedSamples());
    window.addEventListener('storage', handleStorageChange);
    return () => window.removeEventListener('storage', handleStorageChange);
  }, []);

  function toggleSample(name: string) {
    const nextNames = selectedNames.includes(name)
      ? selectedNames.filter(selectedName => selectedName !== name)
      : [...selectedNames, name];
    saveSelectedSamples(nextNames);
    setSelectedNames(nextNames);
  }

  return (
    <section>
      <h2>Sample pictures</h2>
      <p>Select some, then add from the library in the app.</p>
      <div className="samples">
        {names.map(name => (
          <button
            key={name}
            aria-pressed={selectedNames.includes(name)}
            onClick={() => toggleSample(name)}
          >
            <img src={getSampleUrl(name)} alt={name} />
          </button>
        ))}
      </div>
    </section>
  );
}
