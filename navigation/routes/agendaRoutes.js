import AppointmentFormScreen from '../../screens/AppointmentFormScreen';
import AppointmentScreen from '../../screens/AppointmentScreen';

export default [
  // With getId, a tapped reminder opens a new screen instead of reusing another appointment's.
  {
    name: 'Appointment',
    component: AppointmentScreen,
    getId: ({ params }) => params.appointmentId,
  },
  { name: 'AppointmentForm', component: AppointmentFormScreen },
];
