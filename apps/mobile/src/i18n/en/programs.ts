export const programs = {
  types: {
    my_psoriasis: { name: 'My psoriasis' },
    my_psa: { name: 'My psoriatic arthritis' },
    my_treatment: { name: 'My treatment' },
  },
  status: { active: 'Active', completed: 'Completed', ended: 'Ended early' },
} as const;
