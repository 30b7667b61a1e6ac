export interface StaffTabParams {
  Dashboard: undefined;
  Scan: undefined;
  StaffHistory: undefined;
  Students: undefined;
}

export interface StaffStackParams {
  ConfirmMeal: { studentId: string };
}
